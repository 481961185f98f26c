import { createRoot } from 'react-dom/client';
import { Preview } from './panel/Preview';

createRoot(document.getElementById('root')!).render(<Preview />);
