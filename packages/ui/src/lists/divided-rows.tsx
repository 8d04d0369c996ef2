import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Divider } from '../primitives/divider';

/** Inserts a divider between each two direct children. */
export function DividedRows({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return rows.map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}
