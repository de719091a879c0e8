import { useTranslation } from 'react-i18next';
import { useOpenUrl } from './open-url.hooks';
import { useServices } from './services.context';

const URL_KEYS = ['termsUrl', 'privacyPolicyUrl'] as const;

/** Returns a link to each legal page that this build has an address for. */
export function useLegalLinks(): { label: string; onPress: () => void }[] {
  const { t } = useTranslation();
  const { configuration } = useServices();
  const openUrl = useOpenUrl();
  return URL_KEYS.flatMap((key) => {
    const url = configuration[key];
    return url ? [{ label: t(`legal.${key}`), onPress: () => openUrl(url) }] : [];
  });
}
