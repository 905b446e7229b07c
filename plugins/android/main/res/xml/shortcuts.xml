<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetClass="app.fallow.shortcuts.OpenTodayActivity"
      android:targetPackage="{{applicationId}}">
      <parameter android:name="feature" android:key="feature" />
    </intent>
  </capability>

  <shortcut
    android:icon="@mipmap/ic_launcher"
    android:shortcutId="today"
    android:shortcutLongLabel="@string/today_shortcut_long_label"
    android:shortcutShortLabel="@string/today_shortcut_short_label">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetClass="app.fallow.shortcuts.OpenTodayActivity"
      android:targetPackage="{{applicationId}}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/today_shortcut_synonyms" />
    </capability-binding>
  </shortcut>
</shortcuts>
