import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, ErrorNotice, Sheet, toast } from "@/components/ui";
import { useBookStore } from "@/hooks/useBookStore";
import { useFormat } from "@/hooks/useFormat";
import { useSave } from "@/hooks/useSave";
import { invitation, memberEdit, memberFormSchema, memberValues } from "@/lib/team/memberForm";
import type { Member } from "@/shared/records";
import { MemberAccess } from "./MemberAccess";
import { MemberFields } from "./MemberFields";
import { MemberPhones } from "./MemberPhones";

/** Invites someone when no member is given. */
export function MemberSheet({ member, onClose }: { member?: Member; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useBookStore();
  const { save, error } = useSave();
  const [asOpened] = useState(member);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(memberFormSchema(!member, format, t)),
    defaultValues: memberValues(member, format),
  });

  const submit = handleSubmit(async (details) => {
    const book = store.book();
    const drafts = asOpened
      ? memberEdit(asOpened, details, [...book.clients.values()])
      : invitation(details, book, store.newId());
    if (drafts.length > 0 && !(await save(drafts))) return;
    const joining = drafts[0]?.name === "member.invite" ? "sent" : "back";
    toast(asOpened ? t("common.saved") : t(`team.member.joining.${joining}`, { name: details.name }));
    onClose();
  });

  const footer = (
    <>
      <ErrorNotice message={error} />
      <Button label={member ? t("common.save") : t("team.member.send")} onPress={submit} />
    </>
  );
  return (
    <Sheet
      visible
      title={member?.name ?? t("team.member.invite")}
      subtitle={member?.email}
      dirty={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <MemberFields control={control} member={member} />
      {member?.userId ? <MemberPhones memberId={member.id} /> : null}
      {member && <MemberAccess member={member} onChanged={onClose} />}
    </Sheet>
  );
}
