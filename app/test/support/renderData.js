let mounted = [];

/** Renders hooks on the phone's current services. `useValue(hooks, props)` gets every data hook by name. */
export async function renderData(useValue, initialProps) {
  // Required here, after the phone's last restart, so that they share its modules.
  const { createElement } = require('react');
  const { QueryClientProvider } = require('@tanstack/react-query');
  const { renderHook } = require('@testing-library/react-native/pure');
  const { RecoilRoot } = require('../../src/recoil/recoil');
  const { queryClient } = require('../../src/services/queries');
  const files = ['Application', 'Home', 'LeadFile', 'LeadFilters', 'LeadList', 'PagedList', 'RecentItems', 'Resource', 'Tasks', 'Unsent', 'Write'];
  const hooks = Object.assign({}, ...files.map((name) => require(`../../src/hooks/use${name}`)));

  const wrapper = ({ children }) => createElement(RecoilRoot, null, createElement(QueryClientProvider, { client: queryClient }, children));
  const history = [];
  function useRecorded(props) {
    history.push(useValue(hooks, props));
    return history.at(-1);
  }
  const view = await renderHook(useRecorded, { wrapper, initialProps });
  // Updates come from a real server, at times of its own.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  mounted.push(async () => {
    await view.unmount();
    queryClient.clear();
  });
  return { now: () => history.at(-1), history, rerender: view.rerender };
}

export async function unmountData() {
  for (const unmount of mounted) await unmount();
  mounted = [];
}
