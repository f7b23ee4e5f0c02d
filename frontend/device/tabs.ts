import { createSingleTabCoordinator, type TabCoordinator } from '../src/shared/services';

export const tabs: TabCoordinator = createSingleTabCoordinator();
