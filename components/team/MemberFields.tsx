import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chips, FormField, MoneyField, MultiChips, Notice, SwitchRow } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import type { MemberDetails, MemberValues } from "@/lib/team/memberForm";
import { ROLES, type Member } from "@/shared/records";

interface Props {
  control: Control<MemberValues, unknown, MemberDetails>;
  /** Absent in an invitation. */
  member?: Member;
}

export function MemberFields({ control, member }: Props): ReactElement {
  const { t } = useTranslation();
  const { areas, myId } = useBook(({ areas, me }) => ({ areas, myId: me.id }));
  const { field: role } = useController({ control, name: "role" });
  const { field: areaIds } = useController({ control, name: "areaIds" });
  const { field: lends } = useController({ control, name: "lends" });

  return (
    <>
      <FormField control={control} name="name" label={t("terms.name")} autoCapitalize="words" />
      {!member && (
        <FormField
          control={control}
          name="email"
          label={t("terms.email")}
          hint={t("team.member.emailHint")}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Chips
        label={t("activity.field.role")}
        hint={t(`team.member.can.${role.value}`)}
        options={ROLES.map((value) => ({ value, label: t(`role.${value}`) }))}
        value={role.value}
        onChange={role.onChange}
      />
      {member?.id === myId && role.value !== "owner" && <Notice tone="warning" message={t("team.member.ownRole")} />}
      {role.value === "collector" && (
        <>
          {areas.length === 0 ? (
            <Notice message={t("team.member.noAreasYet")} />
          ) : (
            <MultiChips
              label={t("team.area.title")}
              hint={areaIds.value.length === 0 ? t("team.member.noAreas") : undefined}
              options={areas.map(({ id, name }) => ({ value: id, label: name }))}
              values={areaIds.value}
              onChange={areaIds.onChange}
            />
          )}
          <SwitchRow label={t("team.member.lends")} value={lends.value} onChange={lends.onChange} />
          {lends.value && (
            <FormField
              control={control}
              name="limit"
              input={MoneyField}
              label={t("activity.field.lendingLimit")}
              hint={t("team.member.limitHint")}
            />
          )}
        </>
      )}
    </>
  );
}
