// Whole-number arithmetic on a × b ÷ divisor. BigInt is some 30 times slower on the phone's engine, so it is kept for
// products that a Number cannot hold.

export function floorOf(a: number, b: number, divisor: number): number {
  const product = a * b;
  if (product <= Number.MAX_SAFE_INTEGER) return Math.floor(product / divisor);
  return Number((BigInt(a) * BigInt(b)) / BigInt(divisor));
}

export function remainderOf(a: number, b: number, divisor: number): number {
  const product = a * b;
  if (product <= Number.MAX_SAFE_INTEGER) return product - Math.floor(product / divisor) * divisor;
  return Number((BigInt(a) * BigInt(b)) % BigInt(divisor));
}

/** Rounds half up. */
export function roundOf(a: number, b: number, divisor: number): number {
  return floorOf(a, b, divisor) + (remainderOf(a, b, divisor) * 2 >= divisor ? 1 : 0);
}

export function fallsOnHalf(a: number, b: number, divisor: number): boolean {
  return remainderOf(a, b, divisor) * 2 === divisor;
}

export function sumOf(numbers: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < numbers.length; index++) sum += numbers[index];
  return sum;
}
