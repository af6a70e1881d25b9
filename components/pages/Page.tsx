import type { PropsWithChildren, ReactNode } from "react";
import { FormLayout } from "./FormLayout";
import { PageHeader } from "./PageHeader";

type Props = PropsWithChildren<{
  title: string;
  footer?: ReactNode;
  isModal?: boolean;
}>;

/** A screen above the tabs: a modal with Close, or a pushed screen with Back. */
export const Page = ({ title, footer, isModal = false, children }: Props) => (
  <FormLayout
    header={<PageHeader title={title} isModal={isModal} />}
    footer={footer}
    isModal={isModal}
  >
    {children}
  </FormLayout>
);
