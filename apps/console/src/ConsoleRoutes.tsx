import { Route, Routes } from 'react-router';

import { Shell } from './components/shell/Shell';
import { UnitFrame } from './components/shell/UnitFrame';
import { AccountView } from './views/AccountView';
import { AllUnitsView } from './views/AllUnitsView';
import { AviatorView } from './views/AviatorView';
import { HomeView } from './views/HomeView';
import { HoursView } from './views/HoursView';
import { InvitationsView } from './views/InvitationsView';
import { MembersView } from './views/MembersView';
import { NotFoundView } from './views/NotFoundView';
import { RosterView } from './views/RosterView';
import { SettingsView } from './views/SettingsView';
import { ShortfallsView } from './views/ShortfallsView';

export function ConsoleRoutes() {
  return (
    <Routes>
      <Route element={<Shell />}>
        <Route index element={<HomeView />} />
        <Route path="account" element={<AccountView />} />
        <Route path="units" element={<AllUnitsView />} />
        <Route path="units/:unitId" element={<UnitFrame otherwise={<NotFoundView />} />}>
          <Route index element={<RosterView />} />
          <Route path="shortfalls" element={<ShortfallsView />} />
          <Route path="hours" element={<HoursView />} />
          <Route path="aviators/:userId" element={<AviatorView />} />
          <Route path="invitations" element={<InvitationsView />} />
          <Route path="members" element={<MembersView />} />
          <Route path="settings" element={<SettingsView />} />
        </Route>
        <Route path="*" element={<NotFoundView />} />
      </Route>
    </Routes>
  );
}
