<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup="false" still permits a transfer to a new phone. Keystore keys are
     not transferred, so the values that they encrypt would be unreadable there. -->
<data-extraction-rules>
  <device-transfer>
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb"/>
  </device-transfer>
</data-extraction-rules>
