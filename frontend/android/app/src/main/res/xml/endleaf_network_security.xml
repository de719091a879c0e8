<?xml version="1.0" encoding="utf-8"?>
<!-- Home servers often use plain HTTP, or a certificate authority that their owner installed. -->
<network-security-config xmlns:tools="http://schemas.android.com/tools">
  <base-config cleartextTrafficPermitted="true" tools:ignore="InsecureBaseConfiguration">
    <trust-anchors>
      <certificates src="system"/>
      <certificates src="user" tools:ignore="AcceptsUserCertificates"/>
    </trust-anchors>
  </base-config>
</network-security-config>
