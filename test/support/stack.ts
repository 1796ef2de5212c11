import { getEndpoints } from "../../dev/endpoints";

/** First of the ten ports that a test run uses. */
export const BASE_PORT = Number(process.env.BIELORA_TEST_PORT ?? 18080);

export const ENDPOINTS = getEndpoints(BASE_PORT);
