import { Button } from '~/components/ui/button';
import { useLocale } from '~/lib/preferences';
import { signOut } from '~/lib/session';

export function AccountRow({ email }: { email: string }) {
  const { t } = useLocale();
  const signOutLabel = t('account.signOut');
  return (
    <div className="row">
      <span className="text-pair grow">
        <small>{t('account.signedInAs')}</small>
        <span title={email}>{email}</span>
      </span>
      <Button icon="log-out" aria-label={signOutLabel} title={signOutLabel} onClick={signOut} />
    </div>
  );
}
