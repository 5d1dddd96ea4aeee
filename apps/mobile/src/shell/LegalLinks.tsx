import { useQuery } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';

import { useBilling } from '@/store/useServices';
import { Row } from '@/ui/Row';
import { TextLink } from '@/ui/TextLink';

export function LegalLinks() {
  const billing = useBilling();
  const { data } = useQuery({
    queryKey: ['legal-links'],
    queryFn: billing.getLegalLinks,
    refetchOnReconnect: true,
  });
  const { termsUrl, privacyUrl } = data ?? {};
  if (!termsUrl && !privacyUrl) return null;
  return (
    <Row justify="center" gap="xl" wrap>
      {termsUrl ? (
        <TextLink label="Terms of use" onPress={() => openBrowserAsync(termsUrl)} />
      ) : null}
      {privacyUrl ? (
        <TextLink label="Privacy policy" onPress={() => openBrowserAsync(privacyUrl)} />
      ) : null}
    </Row>
  );
}
