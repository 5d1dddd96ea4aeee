export { NewRuleScreen as default } from '@/components/requirement/NewRuleScreen';
