// Runs before the page is drawn, so that a dark planner never flashes light.
{
  const { dataset } = document.documentElement;
  dataset.theme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  try {
    dataset.theme = localStorage.getItem('theme') ?? dataset.theme;
  } catch {
    // Site data is blocked, which the planner explains once it has loaded.
  }
}
