/** On a phone, lists draw their further rows on a timer already. */
export function keepListsGrowing() {}
