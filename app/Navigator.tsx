import type { ReactNode } from 'react';

import { Router } from '@/components/root/Router';
import { Routes } from '@/components/root/Routes';
import { useSession } from '@/context/session';
import { useSetting } from '@/context/settings';

import Calendar from './calendar';
import History from './history';
import PowerList from './power-list';
import Profile from './profile';
import Tasks from './tasks';
import Today from './today';
import Welcome from './welcome';

/** The gate. A route that it does not allow does not exist, and a link to it opens the first that does. */
export function Navigator(): ReactNode {
  const open = useSession((state) => state.gate === 'open');
  const onboarded = useSetting('onboarded');
  return (
    <Router withSidebar={open}>
      {open ? (
        <>
          <Routes.Screen name="today" component={Today} />
          <Routes.Screen name="tasks" component={Tasks} />
          <Routes.Screen name="calendar" component={Calendar} />
          <Routes.Screen name="history" component={History} />
        </>
      ) : onboarded ? (
        <Routes.Screen name="power-list" component={PowerList} />
      ) : (
        <Routes.Screen name="welcome" component={Welcome} />
      )}
      <Routes.Screen name="profile" component={Profile} />
    </Router>
  );
}
