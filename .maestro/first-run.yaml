appId: app.ringlow
name: First run
---
- runFlow: subflows/start-first-session.yaml
- assertVisible: Draft report
- tapOn: Finish early
- tapOn: Finish anyway
- assertVisible: Ended before halfway.*
