export interface InvoicingConnector {
  provider: string;
}
