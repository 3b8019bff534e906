import './app/global.css';
import './app/register';
