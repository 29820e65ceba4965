import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { queueFirstLogo } from "@/lib/store/saving";
import { Lane } from "@/lib/sync/lane";
import { SYNC_STARTING } from "@/lib/sync/types";
import type { Id } from "@/shared/primitives";
import type { Me } from "@/shared/protocol";
import { identityOf } from "./identity";
import type { DeviceParts } from "./parts";
import { Phases } from "./phases";
import { configFor } from "./remoteConfig";
import type { Session, SessionActions, SessionState } from "./types";

const BETWEEN_CONFIGS_MS = 60_000;
/** A signal that comes back may be weak and brief, so the payments have it to themselves at first. */
const SYNC_HEAD_START_MS = 1000;

/** Who is signed in and which book is open, with everything that changes either. It does nothing until started. */
export function createSession(parts: DeviceParts): Session {
  return createStore<SessionState & SessionActions>((set, get, session) => {
    const phases: Phases = new Phases(parts, session, (news) => {
      if (news === "changed" || !get().config.maintenance) configLane.soon();
    });
    const { api, review } = phases;

    const configLane = new Lane(parts.clock, async (signal) => {
      const fetched = await api.config(signal);
      const [before, config] = [get().config, configFor(parts.appVersion, fetched)];
      if (!shallow(before, config)) set({ config });
      if (before.maintenance && !config.maintenance) phases.book?.engine.wake();
      await phases.account.remember({ config: fetched });
      return BETWEEN_CONFIGS_MS;
    });

    const begin = async (force: boolean) => {
      // A failure is shown as the phase `failed`.
      await phases.move(() => phases.begin(force)).catch(() => {});
      configLane.soon();
    };
    const enter = (me: Me, businessId?: Id) =>
      phases.move(async () => {
        // A reply can come after its user has signed out, and must not open their book for whoever is next.
        if (get().me?.user.id !== me.user.id) return;
        await phases.enter(me, businessId);
      });
    const onNetworkChange = () => {
      phases.book?.engine.networkChanged();
      configLane.restart(SYNC_HEAD_START_MS);
      review.restart(SYNC_HEAD_START_MS);
    };

    let started: Promise<void> | undefined;
    let stopListening: (() => void) | undefined;
    /** Kept until the server has answered, so that trying again after a lost reply makes no second business. */
    let newBusinessId: Id | undefined;

    return {
      phase: "starting",
      api,
      sync: SYNC_STARTING,
      config: configFor(parts.appVersion),

      start() {
        stopListening ??= parts.network.onChange(onNetworkChange);
        return (started ??= begin(false));
      },
      stop() {
        stopListening?.();
        configLane.stop();
        review.stop();
        return phases.move(() => phases.end({ phase: "starting" }));
      },
      wake() {
        phases.book?.engine.wake();
        configLane.soon();
        review.soon();
      },
      retry: () => begin(false),
      takeOver: () => begin(true),

      requestCode: api.requestCode,
      async signIn(email, code) {
        const { me, sessionToken, refreshToken } = await api.signIn(email, code);
        await phases.move(() => phases.account.keepTokens({ sessionToken, refreshToken }));
        newBusinessId = undefined;
        await phases.move(async () => {
          await phases.enter(me);
          set({ ended: undefined });
        });
      },
      refreshMe: async () => enter(await api.me()),
      async createBusiness(business, logo) {
        const { newId } = identityOf(parts);
        const id = (newBusinessId ??= newId());
        await enter(await api.createBusiness({ ...business, id }), id);
        newBusinessId = undefined;
        const { book } = phases;
        if (!logo || !book) return;
        await queueFirstLogo(book.replica, newId(), logo);
        book.engine.sendSoon();
      },
      acceptInvitation: async (businessId) => enter(await api.answerInvitation(businessId, "accept"), businessId),
      declineInvitation: async (businessId) => enter(await api.answerInvitation(businessId, "decline")),
      async switchBusiness(businessId) {
        const { me } = get();
        if (me) await enter(me, businessId);
      },
      signOut: () =>
        phases.move(async () => {
          const { tokens } = phases.account;
          await phases.leave();
          // With no signal the server's session is left to lapse: its tokens are gone from here.
          if (tokens) api.signOut(tokens.refreshToken).catch(() => {});
        }),
      async deleteAccount() {
        const { me } = get();
        // The queues of the user's other businesses are about to be erased too.
        await review.run();
        await api.deleteAccount();
        await phases.move(async () => {
          await phases.leave();
          await phases.closedBooks.erase(({ userId }) => userId === me?.user.id);
        });
      },
      async deleteBusiness() {
        const { businessId, api: businessApi } = get();
        if (!businessId) return;
        await businessApi.deleteBusiness();
        await phases.move(async () => {
          await phases.loseMembership(businessId);
          await phases.closedBooks.erase((book) => book.businessId === businessId);
        });
      },

      async syncNow() {
        await phases.book?.engine.syncNow();
        await phases.settled();
        await Promise.all([configLane.run(), review.run()]);
        await phases.settled();
      },
      refreshConfig: () => configLane.run(),
    };
  });
}
