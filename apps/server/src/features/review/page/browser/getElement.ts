export function getElement<Type extends Element>(
  selector: string,
  ElementClass: new () => Type,
  parent: ParentNode = document,
): Type {
  const element = parent.querySelector(selector);
  if (!(element instanceof ElementClass)) throw new TypeError(`selector (${selector}) matches no ${ElementClass.name}`);
  return element;
}
