import './desk.css';
import { useEffect, useRef, useState } from 'react';
import { LOGINS } from '../logins';
import { SWITCHES, useSwitches } from './switches';

function Outbox({ apiUrl }) {
  const [items, setItems] = useState([]);
  useEffect(() => {
    const poll = async () => setItems((await (await fetch(`${apiUrl}/dev/outbox`)).json()).items);
    const timer = setInterval(() => poll().catch(() => setItems([])), 1500);
    return () => clearInterval(timer);
  }, [apiUrl]);

  if (items.length === 0) return <p>Sign-in codes, notifications and payments show here.</p>;
  return items.slice(0, 4).map(({ channel, to, text }, i) => (
    <p key={i} className="sent">
      <small>
        {channel} to {to}
      </small>
      {text}
    </p>
  ));
}

/** The app in a phone-sized frame, beside the controls of its stand-ins. */
export function Desk({ apiUrl }) {
  const switches = useSwitches();
  const phone = useRef(null);

  const decline = (declining) =>
    fetch(`${apiUrl}/dev/payments`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ declining }),
    });

  function reinstall() {
    localStorage.clear();
    useSwitches.setState({ locationAsked: false });
    phone.current.src = '/';
  }

  return (
    <div className="desk">
      <iframe ref={phone} title="Hopward" src={window.location.pathname} allow="geolocation; clipboard-write" />
      <aside>
        <h2>Stand-ins</h2>
        {Object.entries(SWITCHES).map(([name, options]) => (
          <label key={name}>
            {name}
            <select value={switches[name]} onChange={(event) => useSwitches.setState({ [name]: event.target.value })}>
              {Object.entries(options).map(([value, title]) => (
                <option key={value} value={value}>
                  {title}
                </option>
              ))}
            </select>
          </label>
        ))}
        <label>
          payments
          <select onChange={({ target }) => decline(target.value === 'decline')}>
            <option value="confirm">Confirmed</option>
            <option value="decline">Declined</option>
          </select>
        </label>
        <div>
          {' '}
          <button onClick={() => phone.current.contentWindow.location.reload()}>Restart the app</button>{' '}
          <button onClick={reinstall}>Reinstall it</button>
        </div>
        <h2>Test logins</h2>
        {Object.values(LOGINS).map((email) => (
          <code key={email}>{email}</code>
        ))}
        <h2>Outbox</h2>
        <Outbox apiUrl={apiUrl} />
      </aside>
    </div>
  );
}
