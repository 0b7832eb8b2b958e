export type Language = 'de' | 'en';

export const LANGUAGE_TAGS: Record<Language, string> = { de: 'de-DE', en: 'en-GB' };
