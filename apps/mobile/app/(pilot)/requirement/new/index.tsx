import { useLocalSearchParams } from 'expo-router';

import { TemplatePicker } from '@/components/requirement/editor/TemplatePicker';

export default function TemplatesRoute() {
  const { only } = useLocalSearchParams<{ only?: string }>();
  return <TemplatePicker only={only} />;
}
