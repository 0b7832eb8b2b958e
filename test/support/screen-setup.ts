import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native/pure';

configure({ asyncUtilTimeout: 10_000 });

// The background sync updates queries at any time, also outside findBy* and waitFor.
notifyManager.setNotifyFunction(act);

// The automatic cleanup first yields to the event loop, where the mounted app would keep updating.
afterEach(cleanup);
