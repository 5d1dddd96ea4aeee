import { useQuery } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';

import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { useBilling } from '@/hooks/useServices';

export function LegalLinkRow() {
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
