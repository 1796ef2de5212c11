import { renderHookAsync } from "@testing-library/react-native";

import { useIssuerNoticeStatus } from "./useIssuerNoticeStatus";
import { callOperation } from "../../../services/callOperation";
import { useSessionStore } from "../../../store/session";
import { useChannels } from "../../channels/hooks/useChannels";

jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("../../../services/callOperation", () => ({ callOperation: jest.fn(async () => ({})) }));
jest.mock("../../../services/storage/snapshotCache", () => ({
  readSnapshot: async () => undefined,
  writeSnapshot: jest.fn(),
}));
jest.mock("../../channels/hooks/useChannels", () => ({ useChannels: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  { country: "FR", isSoftwareEnabled: false, requestCount: 0 },
  { country: "FR", isSoftwareEnabled: true, requestCount: 1 },
  { country: "PT", isSoftwareEnabled: false, requestCount: 1 },
])(
  "sends $requestCount requests in $country when isSoftwareEnabled is $isSoftwareEnabled",
  async ({ country, isSoftwareEnabled, requestCount }) => {
    useSessionStore.setState({ status: "active", member: {}, company: { id: "company", country } });
    useChannels.mockReturnValue({ data: [{ kind: "invoicing", enabled: isSoftwareEnabled }] });

    await renderHookAsync(useIssuerNoticeStatus);

    expect(callOperation).toHaveBeenCalledTimes(requestCount);
  },
);
