/** Joins the parts that are present into one line, such as "GR-0417 · Grower". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
