/** Returns `elements.at(index)`, or throws if there is no such element. */
export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements.at(index);
  if (element === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${elements.length}`);
  }
  return element;
}
