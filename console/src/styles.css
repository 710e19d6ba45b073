/* The colour variables are the app's dark palette, set in main.jsx. */
* {
  box-sizing: border-box;
  margin: 0;
}
html {
  color-scheme: dark;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.5 system-ui,
    sans-serif;
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 18px;
}
a {
  color: var(--amberText);
}
small {
  display: block;
  color: var(--soft);
  font-size: 12px;
  font-weight: 400;
}
:focus-visible {
  outline: 2px solid var(--amber);
  outline-offset: 1px;
}

.shell {
  display: grid;
  grid-template-columns: 220px minmax(0, 1fr);
}
nav {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 2px;
  height: 100vh;
  overflow: auto;
  padding: 16px 12px;
  border-right: 1px solid var(--edge);
  background: var(--card);
}
nav a {
  padding: 9px 12px;
  border-radius: 10px;
  color: var(--soft);
  font-weight: 600;
  text-decoration: none;
}
nav a:hover {
  color: var(--text);
}
nav a.active {
  background: var(--amberWash);
  color: var(--amberText);
}
nav button {
  margin-top: auto;
}
main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1180px;
  padding: 24px 28px 48px;
}
main.sign-in {
  max-width: 440px;
  margin: 12vh auto 0;
}
header,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
header > :first-child {
  flex: 1;
}
.stack {
  display: grid;
  align-content: start;
  gap: 14px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 16px;
  font-size: 17px;
  font-weight: 700;
  line-height: 1.25;
}
.brand img {
  width: 40px;
}

.card {
  padding: 20px;
  border: 1px solid var(--edge);
  border-radius: 14px;
  background: var(--card);
}
.well {
  padding: 14px;
  border-radius: 10px;
  background: var(--well);
}
.empty {
  padding: 48px;
  color: var(--soft);
  text-align: center;
}
.note {
  color: var(--soft);
  overflow-wrap: anywhere;
}
.prose {
  max-height: 180px;
  overflow: auto;
  white-space: pre-wrap;
}
.failure {
  grid-column: 1 / -1;
  padding: 10px 14px;
  border-radius: 10px;
  background: var(--dangerWash);
  color: var(--danger);
}
.badge {
  padding: 2px 8px;
  border-radius: 10px;
  background: var(--well);
  color: var(--soft);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.toast {
  position: fixed;
  z-index: 5;
  top: 16px;
  left: 50%;
  padding: 10px 18px;
  border: 1px solid;
  border-radius: 10px;
  transform: translateX(-50%);
  pointer-events: none;
}
.good {
  background: var(--hopWash);
  color: var(--hop);
}
.bad {
  background: var(--dangerWash);
  color: var(--danger);
}
.waiting {
  background: var(--amberWash);
  color: var(--amberText);
}
.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 12px;
  overflow-wrap: anywhere;
}
.figures strong {
  display: block;
  font-size: 26px;
}
.photo {
  display: block;
  width: 96px;
  height: 96px;
  border-radius: 10px;
  object-fit: cover;
}
.map {
  height: 300px;
  border-radius: 10px;
  background: var(--well);
}
dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 2px 20px;
  font-variant-numeric: tabular-nums;
}
dt {
  color: var(--soft);
}

button,
.button,
::file-selector-button {
  min-height: 40px;
  padding: 8px 14px;
  border: 1px solid var(--edge);
  border-radius: 10px;
  background: var(--well);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
button:hover,
.button:hover {
  filter: brightness(1.15);
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
.primary {
  border-color: var(--amber);
  background: var(--amber);
  color: var(--onAmber);
}
.danger {
  background: var(--dangerWash);
  color: var(--danger);
}
[aria-pressed='true'] {
  border-color: var(--amber);
  background: var(--amberWash);
  color: var(--amberText);
}
.maplibregl-ctrl button {
  min-height: 0;
  border-radius: 0;
}

form {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 14px 20px;
}
.wide {
  grid-column: 1 / -1;
}
.field {
  display: grid;
  align-content: start;
  gap: 4px;
}
.field > label {
  font-weight: 600;
}
.wrong {
  color: var(--danger);
}
input,
select,
textarea {
  min-width: 0;
  font: inherit;
  accent-color: var(--amber);
}
input:not([type='file'], [type='checkbox']),
select,
textarea {
  width: 100%;
  min-height: 40px;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--page);
  color: var(--text);
}
textarea {
  resize: vertical;
}
.field [aria-invalid='true'] {
  border-color: var(--danger);
}
.row input[type='search'] {
  flex: 1 1 160px;
  max-width: 320px;
}
::placeholder {
  color: var(--soft);
}
::file-selector-button {
  margin-right: 12px;
}

.table {
  overflow-x: auto;
  padding: 0;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 16px;
  text-align: left;
}
th {
  color: var(--soft);
  font-size: 12px;
}
td {
  max-width: 440px;
  border-top: 1px solid var(--edge);
  overflow-wrap: break-word;
}
td > a {
  font-weight: 600;
}

@media (max-width: 800px) {
  .shell,
  form {
    grid-template-columns: minmax(0, 1fr);
  }
  nav {
    position: static;
    flex-flow: row wrap;
    height: auto;
  }
}
