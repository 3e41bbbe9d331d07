const loadDetector = () => import('@remanso/core/risk/detect');

/** Call when a screen with a text box opens, so that the check is ready if the connection then drops. */
export const prepareRiskCheck = () => void loadDetector().catch(() => undefined);

/** Checks text for signs of risk on the device. The phrase lists are large, so they load on first use. */
export const checkRisk = async (text: string) => (await loadDetector()).showsRisk(text);
