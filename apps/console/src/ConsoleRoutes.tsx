import { Route, Routes } from 'react-router';

import { AccountView, PastDueNotice } from './features/access';
import { AviatorView } from './features/aviator';
import { BoardView } from './features/board';
import { HoursView } from './features/hours';
import {
  HomeView,
  InvitationsView,
  MembersView,
  OwnInvitations,
  SettingsView,
  UnitNameDialog,
} from './features/members';
import { AllUnitsView } from './features/overview';
import { PlanView } from './features/plan';
import { RosterView, ShortfallsView } from './features/roster';
import { SetsView } from './features/sets';
import { NotFoundView } from './shell/NotFoundView';
import { Shell } from './shell/Shell';
import { UnitFrame } from './shell/UnitFrame';

const notices = (
  <>
    <PastDueNotice />
    <OwnInvitations />
  </>
);

export function ConsoleRoutes() {
  return (
    <Routes>
      <Route element={<Shell notices={notices} NewUnitDialog={UnitNameDialog} />}>
        <Route index element={<HomeView />} />
        <Route path="account" element={<AccountView />} />
        <Route path="units" element={<AllUnitsView />} />
        <Route path="units/board" element={<BoardView />} />
        <Route path="units/plan" element={<PlanView />} />
        <Route path="units/:unitId" element={<UnitFrame otherwise={<NotFoundView />} />}>
          <Route index element={<RosterView />} />
          <Route path="board" element={<BoardView />} />
          <Route path="plan" element={<PlanView />} />
          <Route path="requirements" element={<SetsView />} />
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
