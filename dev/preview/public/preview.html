<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Little Shelf preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/preview.css" />
    <script type="module" src="/panel.js"></script>
  </head>
  <body>
    <iframe title="Phone" src="/phone" allow="clipboard-write"></iframe>
    <aside>
      <h1>Little Shelf preview</h1>
      <p>
        These controls stand in for the sign-in providers, the store and the
        push service.
      </p>
      <form>
        <label>
          Sign in as
          <select name="login">
            <option value="owner">Mom, owner of the sample family</option>
            <option value="member">Dad, member</option>
            <option value="grandparent">Grandma, member</option>
            <option value="new">A new parent</option>
          </select>
        </label>
        <label>
          Sign-in
          <select name="signInResult">
            <option value="succeeds">Succeeds</option>
            <option value="cancels">Is cancelled</option>
            <option value="fails">Fails</option>
          </select>
        </label>
        <label>
          Text size
          <select name="fontScale">
            <option value="1">100%</option>
            <option value="1.35">135%</option>
            <option value="2">200%</option>
          </select>
        </label>
        <label>
          Camera and photo library
          <select name="photoAccess">
            <option value="granted">Allowed</option>
            <option value="denied">Permission denied</option>
            <option value="unavailable">Unavailable</option>
          </select>
        </label>
        <label>
          Store
          <select name="storeResult">
            <option value="purchased">Accepts the purchase</option>
            <option value="cancelled">Purchase is cancelled</option>
            <option value="refused">Refuses the payment</option>
            <option value="unavailable">Unavailable</option>
          </select>
        </label>
        <div class="buttons">
          <button name="grantSubscription">Grant Plus</button>
          <button name="lapseSubscription">Lapse Plus</button>
        </div>
        <label>
          Notifications
          <select name="notificationAccess">
            <option value="granted">Allowed when the app asks</option>
            <option value="denied">Permission denied</option>
          </select>
        </label>
        <div class="buttons">
          <button name="sendTestMessage">Send test push</button>
          <button name="deliverReminder">Send reminder</button>
          <button name="pressNotification">Tap the latest</button>
          <button name="launchFromNotification">Tap, app closed</button>
        </div>
      </form>
      <p>
        A private window is a second phone. To go offline, use the Network tab
        of the browser’s developer tools.
      </p>
      <h2>Outside the app</h2>
      <ul id="events"></ul>
    </aside>
  </body>
</html>
