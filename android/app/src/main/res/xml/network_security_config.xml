<?xml version="1.0" encoding="utf-8"?>
<!-- Users enter their own servers, which often use plain HTTP or a private certificate authority. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
