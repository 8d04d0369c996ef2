<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kalitka operator simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/console/console.css" />
    <script type="module" src="/console/main.js"></script>
  </head>
  <body>
    <header>
      <div>
        <p class="overline">Kalitka</p>
        <h1>Operator simulator</h1>
      </div>
      <label class="contract-picker">Flat <select id="contract"></select></label>
    </header>

    <main>
      <div class="column">
        <fieldset class="card needs-contract">
          <img src="/footage/entrance.jpg" alt="" />
          <h2>Intercom panel</h2>
          <form action="/control/calls">
            <label>Door <select name="door" data-options="panels"></select></label>
            <button type="submit" class="primary">Ring the flat</button>
          </form>
          <ul id="calls" data-empty="No call in progress"></ul>
          <form action="/control/keypad-entries">
            <label>Guest code <input name="code" inputmode="numeric" autocomplete="off" required /></label>
            <button type="submit">Type the code</button>
          </form>
          <h3>Face</h3>
          <p class="detail">After Enrol in the app, the first visit captures the face and the door stays closed. The next visit opens it.</p>
          <form action="/control/face-scans">
            <button type="submit">Stand at the panel</button>
            <button type="submit" formaction="/control/enrolment-failures">Fail enrolment</button>
            <button type="submit" formaction="/control/enrolment-confirmations">Confirm late</button>
          </form>
        </fieldset>

        <fieldset class="card needs-contract">
          <h2>Contract</h2>
          <ul id="login"></ul>
          <form action="/control/equipment-changes" id="equipment-form">
            <label>New camera <input name="cameraName" value="Bike rack" maxlength="200" required /></label>
            <button type="submit">Install</button>
            <button type="submit" name="remove" value="true" formnovalidate>Remove</button>
          </form>
          <form action="/control/owner-changes" data-confirm="This unlinks the flat in the app and deletes its history.">
            <button type="submit" class="danger">Change the owner</button>
            <button type="submit" class="danger" formaction="/control/contract-terminations">Terminate</button>
          </form>
        </fieldset>
      </div>

      <div class="column">
        <fieldset class="card needs-contract">
          <img src="/footage/barrier.jpg" alt="" />
          <h2>Barrier</h2>
          <form action="/control/barrier-events">
            <label>Plate, empty if unread <input name="plate" value="A123BC77" maxlength="20" /></label>
            <button type="submit" class="primary" name="direction" value="in">Drive in</button>
            <button type="submit" name="direction" value="out">Drive out</button>
            <label class="checkbox"><input type="checkbox" name="isEmergencyVehicle" value="true" /> Emergency vehicle</label>
          </form>
        </fieldset>

        <fieldset class="card needs-contract">
          <h2>Camera events</h2>
          <form action="/control/camera-events">
            <label>Camera <select name="camera" data-options="cameras"></select></label>
            <button type="submit" name="type" value="motion">Motion</button>
            <button type="submit" name="type" value="person">Person</button>
            <button type="submit" name="type" value="vehicle">Vehicle</button>
          </form>
        </fieldset>

        <fieldset class="card needs-contract">
          <h2>Equipment online</h2>
          <h3>Doors</h3>
          <div id="doors" class="devices"></div>
          <h3>Cameras</h3>
          <div id="cameras" class="devices"></div>
        </fieldset>

        <section class="card">
          <h2>New flat</h2>
          <form action="/control/contracts">
            <label>Building
              <select name="operator">
                <option value="opA">Lesnaya 12</option>
                <option value="opB">Sadovaya 5</option>
              </select>
            </label>
            <label>Names
              <select name="language">
                <option value="en">English</option>
                <option value="ru">Russian</option>
              </select>
            </label>
            <button type="submit">Create</button>
          </form>
        </section>
      </div>

      <div class="column">
        <section class="card">
          <h2>SMS</h2>
          <ul id="sms" class="log" data-empty="Sign-in codes and invitations appear here"></ul>
        </section>
        <section class="card">
          <h2>Door commands</h2>
          <ul id="commands" class="log" data-empty="Tap Open in the app to send one"></ul>
        </section>
        <section class="card">
          <h2>Operator faults</h2>
          <div id="modes" class="row"></div>
        </section>
      </div>
    </main>
    <output id="toast" hidden></output>
  </body>
</html>
