import { useQuery } from '@tanstack/react-query';

import { api } from '@/services/api';

import styles from './AccessPage.module.css';

export function LegalLinks() {
  const legal = useQuery({ queryKey: ['legalLinks'], queryFn: api.billing.legalLinks }).data;
  return (
    <p className={`caption ${styles.legal}`}>
      {legal?.termsUrl && <a href={legal.termsUrl}>Terms of use</a>}
      {legal?.privacyUrl && <a href={legal.privacyUrl}>Privacy policy</a>}
    </p>
  );
}
