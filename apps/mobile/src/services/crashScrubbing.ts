import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

const ADDRESS = /[^\s"'<>()/=:,;]+(@|%40)[\w-]+(\.[\w-]+)*\.[a-z]{2,}/gi;
const NOTES_IN_JSON = /(\\*"notes\\*"\s*:).*/gs;
// A JSON parser's message quotes the text around the fault.
const PARSER_EXCERPT = /^Unexpected token.*is not valid JSON$/s;

function scrubText(text: string | undefined): string | undefined {
  return text
    ?.replace(PARSER_EXCERPT, 'The text is not valid JSON')
    .replace(NOTES_IN_JSON, '$1[removed]')
    .replace(ADDRESS, '[address]');
}

/** Console, request, touch and navigation breadcrumbs all carry text that a pilot typed. */
export function dropBreadcrumb(): Breadcrumb | null {
  return null;
}

/** Keeps where and how the code failed, and nothing that could hold a note or an address. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { user, request, extra, breadcrumbs, logentry, ...kept } = event;
  return {
    ...kept,
    message: scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((each) => ({ ...each, value: scrubText(each.value) })),
    },
  };
}
