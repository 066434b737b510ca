export interface LegalDocument {
  title: string;
  /** The heading above the operator's name and address, which open every document. */
  operatorHeading: string;
  sections: { heading: string; paragraphs: string[] }[];
}
