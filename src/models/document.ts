export type DocumentId = 'safety' | 'terms' | 'privacy' | 'credits';

export interface TextDocument {
  title: string;
  sections: { title: string; description: string }[];
}
