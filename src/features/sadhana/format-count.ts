/** Groups digits by thousand, lakh and crore, the units in which jaap is vowed: "1,25,000". */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
}
