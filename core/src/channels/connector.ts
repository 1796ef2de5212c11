export interface ChannelConnector {
  provider: string;
}
