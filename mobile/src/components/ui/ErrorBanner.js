import Banner from './Banner';

export default function ErrorBanner({ error }) {
  return error ? <Banner tone="danger" message={error.message} /> : null;
}
