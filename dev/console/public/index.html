<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Stayfob dev console</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        font:
          15px/1.4 system-ui,
          sans-serif;
      }
      body {
        display: grid;
        grid-template-columns: minmax(320px, 1fr) 2fr;
        gap: 0 40px;
        margin: 24px;
      }
      h1 {
        grid-column: 1 / -1;
        margin: 0;
      }
      pre {
        white-space: pre-wrap;
      }
      table {
        width: 100%;
        border-collapse: collapse;
      }
      th,
      td,
      article {
        padding: 4px 8px 4px 0;
        border-bottom: 1px solid #8884;
        text-align: left;
      }
      td:first-child {
        white-space: nowrap;
      }
    </style>
    <script type="module" src="console.js"></script>
  </head>
  <body>
    <h1>Stayfob dev console</h1>
    <section>
      <h2>Logins</h2>
      <pre id="logins"></pre>
      <h2>Clock</h2>
      <p id="time"></p>
      <form id="clock">
        <label>Hotel time <input name="time" type="datetime-local" required /></label>
        <button>Set</button>
        <p>
          <button type="button" id="advance">Add 3 minutes</button>
          <button type="button" id="restore">Use real time</button>
        </p>
      </form>
      <h2>Mail</h2>
      <div id="messages"></div>
    </section>
    <section>
      <h2>Devices</h2>
      <p>A device goes offline 3 minutes after its last heartbeat.</p>
      <label>Filter <input id="filter" type="search" placeholder="305" /></label>
      <table>
        <thead>
          <tr>
            <th>Address</th>
            <th>Name</th>
            <th>Status</th>
            <th>State</th>
            <th>Simulator</th>
          </tr>
        </thead>
        <tbody id="devices"></tbody>
      </table>
    </section>
  </body>
</html>
