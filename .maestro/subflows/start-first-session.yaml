appId: app.ringlow
---
- launchApp:
    clearState: true
    permissions:
      notifications: allow
- assertVisible: Add your first task
- tapOn: Add task
- tapOn: What needs your focus.*
- inputText: Draft report
- tapOn: Save
- tapOn: Start
- assertVisible: New session
- tapOn: Start
# The explanation appears only if the system has not granted notifications yet.
- runFlow:
    when:
      visible: Know when time is up
    commands:
      - tapOn: Not now
- assertVisible: Pause
