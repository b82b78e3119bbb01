appId: app.ringlow
name: Kill and resume
---
- runFlow: subflows/start-first-session.yaml
- copyTextFrom: Ends at .*
- stopApp
- launchApp
- tapOn: 'Open timer: Draft report.*'
# An equal end time shows that the countdown followed wall time while the app was not running.
- assertVisible: ${maestro.copiedText}
- tapOn: Pause
- stopApp
- launchApp
- tapOn: 'Open timer: Draft report.*'
- tapOn: Resume
- assertVisible: Pause
