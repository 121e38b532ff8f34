/** Core is checked without Node's or the browser's types. This is what it uses of the class that every runtime has. */
declare class URL {
  constructor(address: string);
  readonly href: string;
  readonly host: string;
  readonly pathname: string;
  readonly searchParams: { keys(): Iterable<string>; delete(name: string): void };
}
