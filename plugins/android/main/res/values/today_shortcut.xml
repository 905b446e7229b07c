<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="today_shortcut_short_label">Today</string>
  <string name="today_shortcut_long_label">Open Today</string>
  <string-array name="today_shortcut_synonyms">
    <item>today</item>
    <item>my day</item>
    <item>daily task</item>
  </string-array>
</resources>
