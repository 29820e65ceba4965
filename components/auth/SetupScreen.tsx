import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LogoPicker } from "@/components/media/LogoPicker";
import { CurrencyField } from "@/components/settings/CurrencyField";
import { DeleteSheet } from "@/components/settings/DeleteSheet";
import { Banner } from "@/components/shell/Banners";
import { Button, Chips, ErrorNotice, FormField, Notice, Screen, Section, Text } from "@/components/ui";
import { LANGUAGE_OPTIONS } from "@/constants/languages";
import { useAttempt } from "@/hooks/useAttempt";
import { useLanguage } from "@/hooks/useLanguage";
import { useSession } from "@/hooks/useSession";
import { deviceLocale } from "@/lib/device/locale";
import type { Picture } from "@/lib/store/types";
import { newBusinessSchema } from "@/shared/protocol";
import { Invitations } from "./Invitations";

const setupSchema = newBusinessSchema.pick({ name: true, ownerName: true, currencySymbol: true });

export function SetupScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const language = useLanguage();
  const { me, ended, createBusiness, signOut, deleteAccount } = useSession();
  const { attempt, error } = useAttempt();
  const [{ currencySymbol, timeZone }] = useState(deviceLocale);
  const [logo, setLogo] = useState<Picture | null>(null);
  const [deleting, setDeleting] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(setupSchema),
    defaultValues: { name: "", ownerName: "", currencySymbol },
  });
  const submit = handleSubmit((form) =>
    attempt(() => createBusiness({ ...form, language, timeZone }, logo ?? undefined)),
  );

  const footer = (
    <>
      <ErrorNotice message={error} />
      <Button label={t("auth.setup.create")} onPress={submit} />
    </>
  );

  return (
    <Screen
      narrow
      title={t("auth.setup.title")}
      subtitle={me?.user.email}
      footer={footer}
      actions={<Button small variant="secondary" label={t("shell.signOut")} onPress={signOut} />}
    >
      <Banner />
      {ended && <Notice tone="warning" message={t(`apiError.${ended}`)} />}
      <Invitations />
      <Section
        icon="storefront-outline"
        title={me?.invitations.length ? t("auth.setup.orYourOwn") : t("auth.setup.yourOwn")}
      >
        <FormField
          control={control}
          name="name"
          label={t("settings.businessName")}
          hint={t("auth.setup.nameHint")}
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="ownerName"
          label={t("auth.setup.ownerName")}
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormField control={control} name="currencySymbol" input={CurrencyField} label={t("settings.currency")} />
        <Chips
          label={t("settings.language")}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(chosen) => i18n.changeLanguage(chosen)}
        />
        <LogoPicker picture={logo} onChange={setLogo} />
      </Section>
      <Text variant="small" align="center">
        {t("auth.setup.joining", { email: me?.user.email })}
      </Text>
      <Button small variant="ghost" label={t("settings.delete.account.title")} onPress={() => setDeleting(true)} />
      {deleting && me && (
        <DeleteSheet what="account" name={me.user.email} onDelete={deleteAccount} onClose={() => setDeleting(false)} />
      )}
    </Screen>
  );
}
