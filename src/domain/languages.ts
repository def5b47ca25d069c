export const LANGUAGES = ['en', 'es', 'pt-BR', 'pt-PT'] as const;

export type Language = (typeof LANGUAGES)[number];
