/** Metro inlines EXPO_PUBLIC_ variables, so the dev entry and the Node scripts agree on these. */
export const METRO_PORT = Number(process.env.EXPO_PUBLIC_METRO_PORT ?? 8081);
export const SCADA_PORT = Number(process.env.EXPO_PUBLIC_SCADA_PORT ?? 8090);
