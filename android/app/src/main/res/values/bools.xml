<resources>
    <bool name="is_light">true</bool>
</resources>
