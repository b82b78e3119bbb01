<?xml version="1.0" encoding="utf-8"?>
<!-- Notifee finds these resources by name, so the resource shrinker sees no reference to them. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification,@raw/chime" />
