declare const hundredths: unique symbol;

/** An amount in whole hundredths of the business's currency. */
export type Money = number & { readonly [hundredths]: true };

export function money(value: number): Money {
  if (!Number.isSafeInteger(value)) throw new RangeError(`${value} is not whole hundredths`);
  return value as Money;
}

export const NO_MONEY = money(0);

export function sumMoney(amounts: readonly Money[]): Money {
  return money(amounts.reduce<number>((sum, amount) => sum + amount, 0));
}

export function subtractMoney(amount: Money, less: Money): Money {
  return money(amount - less);
}

/** Pours an amount into the items in order, each up to its room. Items left dry are dropped. */
export function allocate<Item>(
  amount: Money,
  items: readonly Item[],
  roomOf: (item: Item) => Money,
): { item: Item; amount: Money }[] {
  let left = amount;
  return items.flatMap((item) => {
    const share = money(Math.min(left, roomOf(item)));
    left = subtractMoney(left, share);
    return share > 0 ? [{ item, amount: share }] : [];
  });
}

/** `1234.50`: exact, with no currency and no grouping. */
export function decimalText(amount: Money): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
