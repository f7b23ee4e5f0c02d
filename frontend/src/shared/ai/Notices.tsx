import type { ReactNode } from 'react';
import { Banner } from '@/shared/ui/Banner';

/** What a tool says about its own result, such as a fallback that it used. */
export function Notices({ notices }: { notices: readonly string[] }): ReactNode {
  return notices.map((notice) => <Banner key={notice} message={notice} className="mt-2" />);
}
