import type { ReactElement, ReactNode } from 'react';
import { Card } from '../Card';
import { Words } from '../Words';

interface Props {
  title: string;
  message: string;
  children?: ReactNode;
}

/** An empty or failed state, with what to do next. */
export function Prompt({ title, message, children }: Props): ReactElement {
  return (
    <Card title={title}>
      <Words tone="muted">{message}</Words>
      {children}
    </Card>
  );
}
