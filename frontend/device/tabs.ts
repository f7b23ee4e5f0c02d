import { createSingleTab, type Tabs } from '../src/shared/services';

export const tabs: Tabs = createSingleTab();
