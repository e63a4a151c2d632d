export interface PdfViewProps {
  /** URI of a local file, as returned by `DocumentService.cacheBytes`. */
  uri: string;
  accessibilityLabel: string;
  onError: () => void;
}
