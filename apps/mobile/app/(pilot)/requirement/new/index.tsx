import { useLocalSearchParams } from 'expo-router';

import { TemplatePicker } from '@/features/requirement';

export default function TemplatesRoute() {
  const { only } = useLocalSearchParams<{ only?: string }>();
  return <TemplatePicker only={only} />;
}
